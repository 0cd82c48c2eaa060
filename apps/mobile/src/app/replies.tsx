export { RepliesScreen as default } from '../features/replies/RepliesScreen';
