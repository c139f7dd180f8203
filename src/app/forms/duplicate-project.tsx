export { DuplicateProjectScreen as default } from '../../features/project-editor/new-project-screen';
