import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { Notice } from '../components/common/Notice';
import { Page } from '../components/common/Page';
import { Row } from '../components/common/Row';
import { NotificationSettings } from '../components/settings/NotificationSettings';
import { RecoverySettings } from '../components/settings/RecoverySettings';
import { useAsk } from '../contexts/AskContext';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import type { ScreenProps } from '../navigation/routes';
import { colors, sizes, typography } from '../style/theme';

const CREDITS = [
  'Streets and addresses: © OpenStreetMap contributors (ODbL), © OpenMapTiles (CC BY 4.0).',
  'Cities: GeoNames (CC BY 4.0). World outlines: Natural Earth.',
  'On phones, the map is Apple’s or Google’s. Typeface: Noto Sans (OFL).',
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { session } = useServices();
  const ask = useAsk();
  const toast = useToast();
  const erase = useMutation({
    async mutationFn() {
      const answer = await ask({
        title: 'Delete all your data?',
        message:
          'Every map goes from this device, and every upload from the server, those of recovery keys too. Your codes will never work again.',
        choices: [{ label: 'Delete everything', look: 'danger' }],
      });
      if (!answer) return;
      await session.deleteEverything();
      toast('All your data has been deleted.');
      navigation.popToTop();
    },
  });

  return (
    <Page title="Settings" onBack={navigation.goBack}>
      <ScrollView>
        <NotificationSettings />
        <RecoverySettings />
        <Row
          icon="delete-forever"
          title="Delete all my data"
          color={colors.dangerText}
          onPress={() => erase.mutate()}
        />
        <View style={styles.foot}>
          {erase.error && (
            <Notice tone="error" text={erase.error.message} detail="Nothing was deleted from this device." />
          )}
          <Text role="heading" style={typography.strong}>
            Data credits
          </Text>
          {CREDITS.map((credit) => (
            <Text key={credit} style={typography.detail}>
              {credit}
            </Text>
          ))}
          <Text style={typography.detail}>Version {Constants.expoConfig?.version}</Text>
        </View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ foot: { gap: sizes.gap, padding: sizes.padding } });
