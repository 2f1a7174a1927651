import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../component/AppText';
import {GlyphButton} from '../../component/GlyphButton';
import {useText} from '../../component/LanguageProvider';
import {layout} from '../../component/layout';
import {Segmented} from '../../component/Segmented';
import {Squeezable} from '../../component/Squeezable';
import {usePalette} from '../../component/ThemeProvider';
import {Touchable} from '../../component/Touchable';
import {radius, space} from '../../constant';
import {announce} from '../../device/announce';
import {formatDuration} from '../../localization';
import {LONG_WALK_MINUTES, useSetting, type Settings} from '../../redux';

interface SettingRowProps {
  title: string;
  help?: string;
  children: ReactNode;
}

interface ChoiceRowProps<Name extends ChoiceName> {
  setting: Name;
  choices: Record<Settings[Name], string>;
}

type ChoiceName = 'units' | 'theme' | 'language';

function SettingRow({title, help, children}: SettingRowProps) {
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      <Squeezable downTo={help ? 130 : 80}>
        <AppText variant="strong">{title}</AppText>
        {help !== undefined && (
          <AppText variant="caption" tone="muted">
            {help}
          </AppText>
        )}
      </Squeezable>
      {children}
    </View>
  );
}

export function ChoiceRow<Name extends ChoiceName>({
  setting,
  choices,
}: ChoiceRowProps<Name>) {
  const title = useText().settings[setting];
  const [value, setValue] = useSetting(setting);
  return (
    <SettingRow title={title}>
      <Segmented
        label={title}
        choices={choices}
        value={value}
        onChange={setValue}
      />
    </SettingRow>
  );
}

/** The whole row is the switch, since a switch alone is under 44 points. */
export function MemberRow() {
  const text = useText().settings;
  const palette = usePalette();
  const [isMember, setIsMember] = useSetting('isMember');
  return (
    <Touchable
      role="switch"
      aria-label={text.member}
      aria-checked={isMember}
      onPress={() => setIsMember(!isMember)}>
      <SettingRow title={text.member} help={text.memberHelp}>
        <View
          style={[
            styles.track,
            isMember && styles.on,
            {backgroundColor: isMember ? palette.accent : palette.muted},
          ]}>
          <View
            style={[
              styles.thumb,
              {backgroundColor: isMember ? palette.onAccent : palette.paper},
            ]}
          />
        </View>
      </SettingRow>
    </Touchable>
  );
}

export function LongWalkRow() {
  const text = useText().settings;
  const palette = usePalette();
  const [minutes, setMinutes] = useSetting('longWalkMin');

  function change(by: number) {
    setMinutes(minutes + by);
    announce(formatDuration((minutes + by) * 60));
  }

  return (
    <SettingRow title={text.longWalk} help={text.longWalkHelp}>
      <View
        role="group"
        aria-label={text.longWalk}
        style={[styles.stepper, {backgroundColor: palette.background}]}>
        <GlyphButton
          glyph="minus"
          label={text.shorter}
          tone="accentInk"
          disabled={minutes <= LONG_WALK_MINUTES.min}
          onPress={() => change(-1)}
        />
        <AppText variant="label" style={styles.minutes}>
          {formatDuration(minutes * 60)}
        </AppText>
        <GlyphButton
          glyph="plus"
          label={text.longer}
          tone="accentInk"
          disabled={minutes >= LONG_WALK_MINUTES.max}
          onPress={() => change(1)}
        />
      </View>
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: space.sm},
  track: {width: 52, padding: 3, borderRadius: radius.pill},
  on: {alignItems: 'flex-end'},
  thumb: {width: 26, height: 26, borderRadius: radius.pill},
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
  },
  minutes: {minWidth: 50, textAlign: 'center'},
});
