import { SPACING } from '@Constants/theme';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...viewProps }: LayoutProps) {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({ isWrapping, style, ...props }: LayoutProps & { isWrapping?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Column align="center" style={[layout, style]} {...props} />;
}
