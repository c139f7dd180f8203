import { openRoute, pressButton, type renderApp } from './render-app';

type App = Awaited<ReturnType<typeof renderApp>>;

export async function openSpreadsheets(projectId: number) {
  await openRoute(`/projects/${projectId}/spreadsheets`);
}

export async function openCsvFile(
  app: App,
  projectId: number,
  ...file: Parameters<App['pickFile']>
) {
  await openSpreadsheets(projectId);
  await pressButton(/^Import a spreadsheet/);
  await pressButton('Choose a file');
  await app.pickFile(...file);
}
