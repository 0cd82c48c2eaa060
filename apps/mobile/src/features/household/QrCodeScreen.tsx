import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Household } from '../../domain/household';
import { getHouseholdLink } from '../../domain/household-link';
import { createQrCode } from '../../domain/qr-code';
import { formatList } from '../../domain/text-format';
import { useServices } from '../../services/services-context';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { Sprig } from '../../ui/Ornament';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { getTitleVariant } from '../../ui/typography';
import { NotFoundScreen } from '../errors/NotFoundScreen';
import { useEvent } from '../session/session-context';

/** Guests look at this screen, so it shows their names and not the household's private label. */
export function QrCodeScreen({ household }: { household: Household }): ReactElement {
  const { serverUrl } = useServices();
  const event = useEvent();
  if (!household.linkPublished) return <NotFoundScreen hasHeader />;

  const { viewBox, path } = createQrCode(getHouseholdLink(serverUrl, household).link);
  return (
    <Screen>
      <ScrollBody>
        <Card>
          <Sprig />
          <Text role="heading" variant={getTitleVariant(event.name)} align="center">
            {event.name}
          </Text>
          <View accessible role="img" aria-label="QR code of the reply link" style={styles.code}>
            <Svg viewBox={viewBox} width="100%" height="100%">
              <Path d={path} fill="black" />
            </Svg>
          </View>
          <Text variant="quote" align="center" style={styles.names}>
            {formatList(household.guests.map((guest) => guest.name))}
          </Text>
        </Card>
        <Text variant="callout" color="textSecondary" align="center">
          Scan with a phone’s camera to reply.
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    width: 240,
    height: 240,
    alignSelf: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: 'white',
  },
  names: { marginBottom: SPACING.sm },
});
