export { EditEventScreen as default } from '../features/event-editor/EditEventScreen';
