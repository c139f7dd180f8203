export function createFakeShareSheet() {
  return {
    isAvailable: jest.fn().mockResolvedValue(true),
    shareFile: jest.fn().mockResolvedValue(undefined),
    saveFile: jest.fn().mockResolvedValue(true),
  };
}
