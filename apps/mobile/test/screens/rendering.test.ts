import { screen } from '@testing-library/react-native';
import { generateWedding } from '../../dev/samples/generate-wedding';
import {
  BOTH_ATTENDING,
  CONFIRMED_WEBERS,
  findText,
  INVITED_WEBERS,
  launchWedding,
  openTab,
  pullToRefresh,
  replyAsGuest,
} from '../support/app';

const ON_DEMAND_MODULES =
  /domain.(import.(names|columns|sheets)|print|spreadsheet|backup.envelope)|node_modules.(@e965|papaparse|@noble.ciphers|preact)/;

// A render creates a new props object, so a row whose props are identical has not rendered again.
function getRowProps() {
  const rows = screen.getAllByLabelText(/, (Confirmed|Awaiting|Declined)$/);
  return rows.map((row) => row.props);
}

function getRenderedLabels(previousRowProps) {
  return getRowProps()
    .filter((props) => !previousRowProps.includes(props))
    .map((props) => props.accessibilityLabel);
}

/** Only the first household has a link, which keeps the set-up quick. */
async function openGuestList(householdCount: number) {
  const otherHouseholds = generateWedding(householdCount - 1).households.map(
    ({ label, guestNames }) => ({ label, guestNames }),
  );
  const phone = await launchWedding({
    households: [{ ...INVITED_WEBERS, label: 'Aaron' }, ...otherHouseholds],
  });
  await pullToRefresh();
  await openTab('Guests');
  await findText('Aaron');
  await pullToRefresh();
  return phone;
}

test('a poll with nothing new renders no row', async () => {
  const phone = await openGuestList(1500);
  const rowProps = getRowProps();

  phone.clock.advanceTime(60_000);
  await pullToRefresh();

  expect(getRenderedLabels(rowProps)).toEqual([]);
});

test('a new reply renders only its own row', async () => {
  const phone = await openGuestList(1500);
  await replyAsGuest(phone, 'Aaron', BOTH_ATTENDING);
  const rowProps = getRowProps();

  await pullToRefresh();

  await findText('2 attending');
  expect(getRenderedLabels(rowProps)).toEqual(['Aaron, 2 attending, Confirmed']);
});

test('1,500 households mount about one screen of rows', async () => {
  await openGuestList(1500);

  expect(getRowProps().length).toBeLessThan(25);
});

test('import, PDF, spreadsheet and backup code is not loaded at launch', async () => {
  await launchWedding({ households: [CONFIRMED_WEBERS] });

  const loadedPaths = Object.keys(require.cache);

  expect(loadedPaths).toContainEqual(expect.stringContaining('DashboardScreen'));
  expect(loadedPaths.filter((path) => ON_DEMAND_MODULES.test(path))).toEqual([]);
});
