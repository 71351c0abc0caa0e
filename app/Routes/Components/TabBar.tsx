import { Icon } from '@Components/Icon';
import { Row } from '@Components/Layout';
import { Touchable } from '@Components/Touchable';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import { useOpenEditorCount } from '@Hooks/useOpenEditorCount';
import { CREATE_BUTTON_SIZE, TAB_BAR_HEIGHT } from '@Hooks/useTabBarClearance';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { TabParamList } from '@Types/navigation';
import { NavigationBar } from 'expo-navigation-bar';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CreateSheet } from './CreateSheet';
import { TabBarBackground } from './TabBarBackground';
import { TabButton } from './TabButton';

const TABS = {
  Today: { labelKey: 'tabs.today', icon: 'sunny' },
  Calendar: { labelKey: 'tabs.calendar', icon: 'calendar-clear' },
  Insights: { labelKey: 'tabs.insights', icon: 'stats-chart' },
  Settings: { labelKey: 'tabs.settings', icon: 'settings' },
} as const satisfies Record<keyof TabParamList, unknown>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const openEditorCount = useOpenEditorCount();
  const isBehindSystemButtons = useIsFocused() && openEditorCount === 0;
  const [isCreateSheetOpen, setIsCreateSheetOpen] = useState(false);

  function selectTab(route: (typeof state.routes)[number]) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={styles.container}>
      {isBehindSystemButtons && <NavigationBar style="light" />}
      <View style={{ paddingBottom: insets.bottom }}>
        <TabBarBackground />
        <Row role="tablist" align="stretch" style={styles.tabs}>
          {state.routes.map((route, index) => {
            // `BottomTabBarProps` types every route name as a string.
            const { labelKey, icon } = TABS[route.name as keyof TabParamList];
            const isSelected = index === state.index;
            return (
              <Fragment key={route.key}>
                {index === state.routes.length / 2 && <View style={styles.notchSpace} />}
                <TabButton
                  label={t(labelKey)}
                  icon={isSelected ? icon : `${icon}-outline`}
                  isSelected={isSelected}
                  onPress={() => selectTab(route)}
                />
              </Fragment>
            );
          })}
        </Row>
      </View>
      <Touchable
        aria-label={t('tabs.add')}
        style={styles.createButton}
        onPress={() => setIsCreateSheetOpen(true)}
      >
        <Icon name="add" size={30} color={colors.onAccent} />
      </Touchable>
      {isCreateSheetOpen && <CreateSheet onClose={() => setIsCreateSheetOpen(false)} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The padding keeps the raised button inside its parent, where Android delivers touches.
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: CREATE_BUTTON_SIZE / 2 - 2,
    pointerEvents: 'box-none',
  },
  tabs: { height: TAB_BAR_HEIGHT },
  notchSpace: { width: CREATE_BUTTON_SIZE + 6 },
  createButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: CREATE_BUTTON_SIZE,
    height: CREATE_BUTTON_SIZE,
    borderRadius: CREATE_BUTTON_SIZE / 2,
    backgroundColor: colors.accent,
    // The ring separates the button from a gradient card that scrolls behind it.
    boxShadow: `0 2px 14px ${colors.accent}66, 0 0 0 3px ${colors.background}`,
  },
}));
