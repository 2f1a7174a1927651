import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, size, space, type Palette} from '../constant';
import {AppText} from './AppText';
import {GlyphButton} from './GlyphButton';
import {useText} from './LanguageProvider';
import {layout} from './layout';
import {LinkButton, type LabelledAction} from './LinkButton';
import {Squeezable} from './Squeezable';
import {usePalette} from './ThemeProvider';

export interface NoticeContent {
  edge: keyof Palette;
  title: string;
  detail?: string;
  action?: LabelledAction;
}

interface PaperNoticeProps extends NoticeContent {
  onDismiss?: () => void;
  children?: ReactNode;
  testID: string;
}

export const spokenForm = ({title, detail}: NoticeContent): string =>
  detail ? `${title}\n${detail}` : title;

/** White with a coloured left edge: toasts, and warnings during a trip. */
export function PaperNotice({
  edge,
  title,
  detail,
  action,
  onDismiss,
  children,
  testID,
}: PaperNoticeProps) {
  const palette = usePalette();
  const text = useText();
  return (
    <View
      testID={testID}
      style={[
        styles.notice,
        layout.floating,
        {backgroundColor: palette.paper},
      ]}>
      <View style={[styles.edge, {backgroundColor: palette[edge]}]} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <View style={[layout.wrappingRow, layout.fill]}>
            <Squeezable downTo={150}>
              <View style={styles.words}>
                <AppText variant="label" tone="onPaper">
                  {title}
                </AppText>
                {detail !== undefined && (
                  <AppText variant="caption" tone="onPaper">
                    {detail}
                  </AppText>
                )}
              </View>
            </Squeezable>
            {action && <LinkButton {...action} tone="onPaper" />}
          </View>
          {onDismiss && (
            <GlyphButton
              glyph="close"
              label={text.common.dismiss}
              tone="onPaperMuted"
              onPress={onDismiss}
              style={styles.dismiss}
            />
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', borderRadius: radius.card, overflow: 'hidden'},
  edge: {width: 10},
  body: {flex: 1, paddingHorizontal: space.md},
  heading: {minHeight: size.button, flexDirection: 'row', alignItems: 'center'},
  words: {paddingVertical: space.sm},
  dismiss: {marginRight: -space.md},
});
