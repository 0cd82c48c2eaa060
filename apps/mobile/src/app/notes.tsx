export { NotesScreen as default } from '../features/replies/NotesScreen';
