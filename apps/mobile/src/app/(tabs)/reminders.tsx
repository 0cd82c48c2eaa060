export { RemindersScreen as default } from '../../features/sending/RemindersScreen';
