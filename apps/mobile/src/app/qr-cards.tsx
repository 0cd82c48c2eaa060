export { QrCardsScreen as default } from '../features/sending/QrCardsScreen';
