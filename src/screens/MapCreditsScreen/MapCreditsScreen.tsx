import { AppText, Card, HeaderBand, ScrollPage, Section } from '../../components/common';
import type { ScreenProps } from '../../navigation/routes';

const CREDITS = {
  'Base map':
    'The base map is provided by Google Maps. Map data © Google and the providers named on the map. Its use is subject to the Google Maps/Google Earth Additional Terms of Service and the Google Privacy Policy.',
  Overlays:
    'Positions, tracks, routes, AIS targets and user charts come from the units aboard your vessels.',
  'Not for navigation':
    'The map shows no depths or hazards, and a vessel’s data can be late or wrong.',
};

export const MapCreditsScreen = ({ navigation }: ScreenProps<'MapCredits'>) => (
  <>
    <HeaderBand title="Map credits" onBack={() => navigation.goBack()} />
    <ScrollPage>
      {Object.entries(CREDITS).map(([title, text]) => (
        <Section key={title} title={title}>
          <Card>
            <AppText>{text}</AppText>
          </Card>
        </Section>
      ))}
    </ScrollPage>
  </>
);
