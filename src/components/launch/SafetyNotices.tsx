import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

const NOTICES = [
  { id: 'reference', iconName: 'warning-outline' },
  { id: 'mounting', iconName: 'phone-landscape-outline' },
  { id: 'offline', iconName: 'lock-closed-outline' },
] as const;

/** The disclaimer and the mounting advice. */
export function SafetyNotices() {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {NOTICES.map(({ id, iconName }) => (
        <View key={id} style={styles.notice}>
          <IconTile iconName={iconName} />
          <View style={styles.text}>
            <AppText variant="heading">{t(`launch.notices.${id}.title`)}</AppText>
            <AppText color="textSecondary">{t(`launch.notices.${id}.message`)}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 20 },
  notice: { flexDirection: 'row', gap: 14 },
  text: { flex: 1, gap: 2 },
});
