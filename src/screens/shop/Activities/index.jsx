import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, Text, Touchable } from '../../../components';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { ActivityFeed } from '../ActivityFeed';
import { ShopHeader } from '../ShopHeader';
import { StaffSummary } from '../StaffSummary';
import useStyles from './styles';

const VIEWS = { feed: ActivityFeed, staff: StaffSummary };

function ViewTabs({ value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      {Object.keys(VIEWS).map((view) => (
        <Touchable
          key={view}
          role="tab"
          aria-selected={view === value}
          onPress={() => onChange(view)}
          style={styles.tab}
        >
          <Text
            variant={view === value ? 'bodyStrong' : 'body'}
            color="onHeader"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            align="center"
          >
            {t(`activities.views.${view}`)}
          </Text>
          {view === value && <View style={styles.indicator} />}
        </Touchable>
      ))}
    </View>
  );
}

export function Activities({ route, navigation }) {
  const { t } = useTranslation();
  const [view, setView] = useState('feed');
  const Content = VIEWS[view];
  return (
    <Screen>
      <ShopHeader shopId={route.params.shopId} title={t('activities.title')}>
        <ViewTabs value={view} onChange={setView} />
      </ShopHeader>
      <Content route={route} navigation={navigation} />
    </Screen>
  );
}
