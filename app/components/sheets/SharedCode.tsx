import { countOf, groupCode, isLocalLink, shareMessage } from '@route-map/core';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useCopy } from '../../hooks/useCopy';
import { shareText } from '../../services/shareText';
import type { Shared } from '../../stores/ownMapsStore';
import { colors, sizes, typography } from '../../style/theme';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { QrCode } from '../common/QrCode';

/** The code of an uploaded map, and the ways to pass it on. */
export function SharedCode({ title, shared }: { title: string; shared: Shared }): ReactElement {
  const { code, version, recipients, shareUrl } = shared;
  const copy = useCopy();
  const share = async (): Promise<void> => {
    const message = shareMessage(title, code, shareUrl);
    if (!(await shareText(message)))
      await copy(message, 'Title, code and link copied. Paste them into a message.');
  };

  return (
    <>
      <View style={styles.box}>
        <View style={styles.facts}>
          <Text style={typography.caption}>Route code</Text>
          <Text selectable testID="route-code" maxFontSizeMultiplier={1.8} style={styles.code}>
            {groupCode(code)}
          </Text>
          <View style={styles.recipients}>
            <Icon name="group" size={sizes.inlineIcon} color={colors.secondary} />
            <Text style={typography.detail}>{countOf(recipients, 'recipient')}</Text>
          </View>
          <Text style={typography.detail}>Version {version}</Text>
        </View>
        <QrCode text={shareUrl} label={`QR code of the link ${shareUrl}`} />
      </View>
      {isLocalLink(shareUrl) && (
        <Text style={typography.caption}>The link and QR code work only on this computer.</Text>
      )}
      <View style={styles.buttons}>
        <Button
          label="Copy"
          icon="content-copy"
          onPress={() => void copy(code, 'Code copied')}
          style={styles.button}
        />
        <Button label="Share code" icon="share" onPress={() => void share()} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    padding: sizes.margin,
    borderRadius: sizes.radius,
    backgroundColor: colors.codeBox,
  },
  facts: { gap: 2 },
  code: { ...typography.code, fontSize: 26, writingDirection: 'ltr' },
  recipients: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  buttons: { flexDirection: 'row', gap: sizes.margin },
  button: { flex: 1, paddingHorizontal: 4 },
});
