export { SendInvitationsScreen as default } from '../features/sending/SendInvitationsScreen';
