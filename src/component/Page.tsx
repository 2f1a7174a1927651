import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../constant';
import {AppText} from './AppText';
import {layout} from './layout';

interface PageProps {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}

/** A tab's page: its heading, over content that scrolls. */
export function Page({title, aside, children}: PageProps) {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[layout.fill, {paddingTop: top}]}>
      <View style={[layout.wrappingRow, styles.heading]}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {aside}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: space.page,
    paddingTop: space.lg,
    paddingBottom: space.md,
  },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.page,
    paddingBottom: space.page,
  },
});

export const pageContentStyle = styles.content;
