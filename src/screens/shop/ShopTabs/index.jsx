import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components';
import { useTheme } from '../../../theme';
import { ShopReport } from '../../reports/ShopReport';
import { Activities } from '../Activities';
import { Inventory } from '../Inventory';
import { Members } from '../Members';
import { Sales } from '../Sales';
import { Tables } from '../Tables';
import useStyles from './styles';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;
const NARROW_SCREEN_WIDTH = 375;

const TABS = [
  { name: 'Tables', component: Tables, icon: 'grid', labelKey: 'tables.title' },
  { name: 'Sales', component: Sales, icon: 'receipt', labelKey: 'sales.title' },
  { name: 'Activities', component: Activities, icon: 'pulse', labelKey: 'activities.title' },
  { name: 'Inventory', component: Inventory, icon: 'cube', labelKey: 'inventory.title' },
  { name: 'Reports', component: ShopReport, icon: 'bar-chart', labelKey: 'reports.title' },
  { name: 'Members', component: Members, icon: 'people', labelKey: 'members.title' },
];

export function ShopTabs({ route }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        // Six labels cannot grow with the font scale. iOS enlarges a tab on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [styles.label, isNarrow && styles.narrowLabel],
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingHorizontal: spacing.xs },
      }}
    >
      {TABS.map(({ name, component, icon, labelKey }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          initialParams={{ shopId: route.params.shopId }}
          options={{
            tabBarLabel: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? 'primary' : 'textSecondary'}
                size={22}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
