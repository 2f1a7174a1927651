import {ScrollView, StyleSheet} from 'react-native';
import {version} from '../../../package.json';
import {AfterFirstFrame} from '../../component/AfterFirstFrame';
import {AppText} from '../../component/AppText';
import {Card} from '../../component/Card';
import {useText} from '../../component/LanguageProvider';
import {layout} from '../../component/layout';
import {Page, pageContentStyle} from '../../component/Page';
import {UnkeptBanner} from '../../component/UnkeptBanner';
import {space} from '../../constant';
import {ClearDataRow} from './ClearDataRow';
import {ChoiceRow, LongWalkRow, MemberRow} from './SettingRows';

export function SettingsScreen() {
  const {settings: text, common} = useText();
  return (
    <Page title={common.tabs.settings}>
      <ScrollView contentContainerStyle={pageContentStyle}>
        <UnkeptBanner />
        <Card style={layout.stack}>
          <MemberRow />
          <LongWalkRow />
          <ChoiceRow setting="units" choices={{km: 'km', mi: 'mi'}} />
        </Card>
        <Card style={layout.stack}>
          <ChoiceRow setting="theme" choices={text.themes} />
          <ChoiceRow setting="language" choices={text.languages} />
        </Card>
        <AfterFirstFrame>
          <Card style={styles.notice}>
            <AppText variant="strong" role="heading">
              {text.pricing}
            </AppText>
            <AppText tone="muted">{text.pricingNotice}</AppText>
          </Card>
          <Card style={styles.notice}>
            <AppText variant="strong" role="heading">
              {text.data}
            </AppText>
            <AppText tone="muted">{text.dataNotice}</AppText>
            <AppText tone="muted">{text.mapCredit}</AppText>
            <AppText tone="muted">{text.notAffiliated}</AppText>
          </Card>
          <ClearDataRow />
          <AppText variant="caption" tone="muted" style={layout.centredText}>
            {text.version(version)}
          </AppText>
        </AfterFirstFrame>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  notice: {gap: space.sm},
});
