import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MAX_PHONE_WIDTH = 480;

/** Centers a phone-sized frame in a desktop window, and fills a window that is phone-sized. */
export function PhoneFrame({ children }: PropsWithChildren) {
  const isFramed = useWindowDimensions().width > MAX_PHONE_WIDTH;
  return (
    <View role="main" style={styles.page}>
      <View style={[styles.screen, isFramed && styles.frame]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#D9D6D2' },
  screen: { width: '100%', height: '100%', overflow: 'hidden' },
  frame: { width: 390, maxHeight: 844, borderRadius: 16, boxShadow: '0 12px 48px #0003' },
});
