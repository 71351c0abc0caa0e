import { useTheme } from '@Contexts/ThemeProvider';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

export function SproutIllustration({ size = 164 }: { size?: number }) {
  const { accent, accentSoft } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 164 164">
        <Circle cx={82} cy={82} r={82} fill={accentSoft} />
        <Path d="M82 68c0-20 13-32 35-33 1 21-12 33-35 33Z" fill={accent} />
        <Path d="M82 78c-18 0-28-10-28-26 17 0 28 9 28 26Z" fill={accent} opacity={0.8} />
        <G stroke={accent} strokeWidth={4} strokeLinecap="round" fill="none">
          <Path d="M37 95h90M82 64v31" />
          <G opacity={0.6} strokeWidth={3}>
            <Path d="M82 95c0 16-2 26 1 43" />
            <Path d="M82 104c-7 2-13 7-17 14M82 111c8 2 13 6 17 13M81 121c-4 2-6 5-8 9" />
          </G>
        </G>
      </Svg>
    </View>
  );
}
