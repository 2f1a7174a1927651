import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../component/AppText';
import {Button} from '../../../component/Button';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import {Squeezable} from '../../../component/Squeezable';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

interface PanelHeadingProps {
  title: string;
  children: ReactNode;
}

export function PanelHeading({title, children}: PanelHeadingProps) {
  const text = useText();
  const {endTrip} = useAppNavigation();
  return (
    <View style={layout.wrappingRow}>
      <Squeezable downTo={140}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {children}
      </Squeezable>
      <Button
        kind="plain"
        label={text.route.end}
        onPress={endTrip}
        style={styles.end}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  end: {minWidth: 84},
});
