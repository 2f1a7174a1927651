import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AppText} from '../../component/AppText';
import {Button} from '../../component/Button';
import {Card} from '../../component/Card';
import {Glyph} from '../../component/Glyph';
import {useText} from '../../component/LanguageProvider';
import {layout} from '../../component/layout';
import {useWhereabouts} from '../../component/LocationProvider';
import {FreeBadge} from '../../component/map';
import {space} from '../../constant';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {useServices} from '../../hooks/useServices';
import {settingsChanged, useAppDispatch} from '../../redux';
import {MemberQuestion} from './MemberQuestion';

export function FirstRunScreen() {
  const {firstRun: text, common} = useText();
  const {city} = useServices();
  const {requestAccess} = useWhereabouts();
  const dispatch = useAppDispatch();
  const isShort = useIsShortScreen();
  const [isMember, setIsMember] = useState<boolean | null>(null);
  const [wasSkipped, setWasSkipped] = useState(false);

  async function finish() {
    if (isMember === null) {
      setWasSkipped(true);
      return;
    }
    await requestAccess();
    dispatch(settingsChanged({isMember, onboarded: true}));
  }

  return (
    <SafeAreaView style={layout.fill}>
      <ScrollView contentContainerStyle={styles.page}>
        <View style={[styles.story, isShort && layout.stack]}>
          <View style={isShort ? styles.brandInRow : styles.brand}>
            <View aria-hidden>
              <FreeBadge count={3} scale={isShort ? 1.3 : 2.2} />
            </View>
            <AppText variant="brand" role="heading">
              {common.appName}
            </AppText>
          </View>
          <AppText variant={isShort ? 'body' : 'lead'}>{text.pitch}</AppText>
          <Card style={[layout.row, isShort && styles.tightCard]}>
            <Glyph name="shield" tone="accentInk" size={26} />
            <View style={layout.fill}>
              <AppText variant={isShort ? 'label' : 'strong'}>
                {text.privacy}
              </AppText>
              <AppText variant="caption" tone="muted">
                {city.routerUrls
                  ? text.privacyDetailWithRouter
                  : text.privacyDetail}
              </AppText>
            </View>
          </Card>
          <MemberQuestion
            answer={isMember}
            onAnswer={setIsMember}
            isOverdue={wasSkipped && isMember === null}
          />
        </View>
        <Button
          testID="onboarding-continue"
          label={text.continue}
          onPress={finish}
        />
        <AppText variant="caption" tone="muted" style={layout.centredText}>
          {`${text.nextStep}\n${text.notAffiliated}`}
        </AppText>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1, gap: space.lg, padding: space.page},
  story: {flexGrow: 1, justifyContent: 'center', gap: space.page},
  brand: {alignItems: 'flex-start', gap: space.lg},
  brandInRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
  },
  tightCard: {padding: space.md},
});
