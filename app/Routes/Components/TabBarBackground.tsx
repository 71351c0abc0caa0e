import { RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const NOTCH_WIDTH = 112;
const NOTCH_HEIGHT = 44;
const NOTCH_PATH = 'M0 0H4C15 0 18 6 21 14C26 29 38 38 56 38S86 29 91 14C94 6 97 0 108 0H112V44H0Z';

/** The bar with a notch for the create button. The sides stretch, so no width is measured. */
export function TabBarBackground() {
  const fill = { backgroundColor: useTheme().colors.tabBar };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.row]}>
      <View style={[styles.side, styles.left, fill]} />
      <View>
        <Svg width={NOTCH_WIDTH} height={NOTCH_HEIGHT}>
          <Path d={NOTCH_PATH} fill={fill.backgroundColor} />
        </Svg>
        <View style={[styles.belowNotch, fill]} />
      </View>
      <View style={[styles.side, styles.right, fill]} />
    </View>
  );
}

// The parts overlap by one point, which hides seams at fractional pixel densities.
const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  side: { flex: 1 },
  left: { marginRight: -1, borderTopLeftRadius: RADIUS.largeCard },
  right: { marginLeft: -1, borderTopRightRadius: RADIUS.largeCard },
  belowNotch: { flex: 1, marginTop: -1 },
});
