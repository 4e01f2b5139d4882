import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { useTheme } from '../../../theme';
import useStyles from './styles';

const STROKE_WIDTH = 5;

/** Covers the avatar with the photo that is being sent and a ring that fills. */
export function UploadProgress({ uri, progress, size }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photo.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.progress}
    >
      <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      <View style={styles.scrim} />
      <Svg width={size} height={size} style={styles.ring}>
        <Circle
          cx={center}
          cy={center}
          r={radius}
          fill="none"
          stroke={colors.liveDot}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[circumference * progress, circumference]}
        />
      </Svg>
      <Text isTabular variant="subtitle" color="onHeader" maxFontSizeMultiplier={1.3}>
        {formatPercent(progress)}
      </Text>
    </View>
  );
}
