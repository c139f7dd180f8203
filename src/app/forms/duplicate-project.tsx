export { DuplicateProjectScreen as default } from '../../features/project-editor/duplicate-project-screen';
