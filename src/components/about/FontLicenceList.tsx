import { type ReactElement, useState } from 'react';
import { commonStyles } from '../../theme/commonStyles';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { FONT_LICENCES, type FontLicence } from './fontLicences';

export function FontLicenceList(): ReactElement {
  const [openLicence, setOpenLicence] = useState<FontLicence>();
  return (
    <>
      <Card style={commonStyles.stack}>
        {FONT_LICENCES.map((licence) => (
          <Touchable
            key={licence.fontName}
            label={`${licence.fontName}, ${licence.licenceName}`}
            onPress={() => setOpenLicence(licence)}
          >
            <ListRow
              title={licence.fontName}
              subtitle={licence.licenceName}
              trailing={<Icon name="chevron-forward" size={18} color="mutedText" />}
            />
          </Touchable>
        ))}
      </Card>
      {openLicence && (
        <BottomSheet title={openLicence.fontName} onClose={() => setOpenLicence(undefined)}>
          <AppText variant="captionBold">{openLicence.copyright}</AppText>
          {openLicence.licenceText.split('\n\n').map((paragraph) => (
            <AppText key={paragraph} variant="caption" color="mutedText">
              {paragraph}
            </AppText>
          ))}
        </BottomSheet>
      )}
    </>
  );
}
