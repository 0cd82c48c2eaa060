export { NewHouseholdScreen as default } from '../../features/household-editor/NewHouseholdScreen';
