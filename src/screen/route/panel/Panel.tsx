import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../component/AppText';
import {asButton} from '../../../component/asButton';
import {Button} from '../../../component/Button';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import {Sheet, type SheetPlacement} from '../../../component/Sheet';
import {Squeezable} from '../../../component/Squeezable';
import {size, space} from '../../../constant';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

interface PanelProps {
  placement: SheetPlacement;
  title: string;
  facts: ReactNode;
  children: ReactNode;
}

export function Panel({placement, title, facts, children}: PanelProps) {
  const text = useText();
  const {endTrip} = useAppNavigation();
  const {onPull, canRise = false} = placement;
  const heading = (
    <View style={[layout.wrappingRow, styles.heading]}>
      <Squeezable downTo={140}>
        <View
          {...(onPull && asButton(title, () => onPull(canRise)))}
          style={styles.title}
          aria-expanded={onPull && !canRise}
          accessibilityHint={onPull && text.route.stepsHint}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
        </View>
        {facts}
      </Squeezable>
      <Button
        kind="plain"
        label={text.route.end}
        onPress={endTrip}
        style={styles.end}
      />
    </View>
  );
  return (
    <Sheet testID="route-panel" heading={heading} {...placement}>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: {paddingBottom: space.md},
  title: {
    minHeight: size.touch,
    marginVertical: -space.xs,
    justifyContent: 'center',
  },
  end: {minWidth: 84},
});
