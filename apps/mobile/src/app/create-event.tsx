export { CreateEventScreen as default } from '../features/event-editor/CreateEventScreen';
