export { AllergiesScreen as default } from '../features/replies/AllergiesScreen';
