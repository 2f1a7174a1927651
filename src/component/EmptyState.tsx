import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../constant';
import {AppText} from './AppText';
import {Card} from './Card';
import {Glyph, type GlyphName} from './Glyph';
import {layout} from './layout';

interface EmptyStateProps {
  glyph: GlyphName;
  title: string;
  help?: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

export function EmptyState({glyph, title, help, children}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <Card style={styles.disc}>
        <Glyph name={glyph} tone="accentInk" size={28} />
      </Card>
      <AppText variant="heading" style={layout.centredText}>
        {title}
      </AppText>
      {help !== undefined && (
        <AppText tone="muted" style={layout.centredText}>
          {help}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.lg,
  },
  disc: {alignSelf: 'center', borderRadius: radius.pill},
});
