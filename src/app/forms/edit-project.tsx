export { EditProjectScreen as default } from '../../features/project-editor/edit-project-screen';
