import { promotionSchema } from '@pinfolk/common/schemas/promotions';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { useDialog } from '../../components/contexts/DialogContext';
import { FormBody } from '../../components/form/FormBody';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Footer } from '../../components/Screen';
import { useEditPromotion } from '../../hooks/usePromotions';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUnsavedWarning } from '../../hooks/useUnsavedWarning';
import { closeScreen } from '../../utils/closeScreen';
import { formatTimestamp } from '../../utils/format';
import { showToast } from '../../utils/toast';
import { BusinessSection } from './BusinessSection';
import { PlacementSection } from './PlacementSection';
import { PromotionPreview } from './PromotionPreview';

const EMPTY_PROMOTION = {
  name: '',
  category: null,
  text: '',
  imageId: null,
  imageUrl: null,
  link: '',
  lat: null,
  lng: null,
  placeName: null,
  days: 7,
};

/** Edits `promotion`, or creates one when it is null. */
export function PromotionForm({ promotion }) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const { savePromotion, endPromotion } = useEditPromotion();
  const defaultValues = promotion ? { ...EMPTY_PROMOTION, ...promotion, days: null } : EMPTY_PROMOTION;
  const form = useSchemaForm(promotionSchema, defaultValues);
  const markSaved = useUnsavedWarning(form.formState.isDirty);

  function closeEditor(message) {
    markSaved();
    closeScreen(navigation);
    showToast(message);
  }

  const handleSave = form.submit(async (values) => {
    await savePromotion(values);
    closeEditor(promotion ? 'Your promotion is updated' : 'Your promotion is on the map');
  });

  async function handleEnd() {
    const isConfirmed = await dialog.confirm({
      title: 'End this promotion?',
      message: 'It leaves the map now, and its words and picture are deleted.',
      confirmLabel: 'End promotion',
      cancelLabel: 'Keep it running',
      destructive: true,
    });
    if (!isConfirmed) return;
    await endPromotion();
    closeEditor('Your promotion has ended');
  }

  return (
    <>
      <FormBody form={form}>
        {promotion ? (
          <RowsCard>
            <Row
              icon="radio"
              mood="success"
              title="On the map"
              subtitle={`Ends: ${formatTimestamp(promotion.expiresAt)}`}
              trailing={<Button small sends kind="softDanger" label="End now" onPress={handleEnd} />}
            />
          </RowsCard>
        ) : (
          <Notice icon="lock-closed">
            People nearby see only this card. Nothing on it leads to your profile, and nobody can message you from it.
          </Notice>
        )}
        <PromotionPreview control={form.control} />
        <BusinessSection form={form} />
        <PlacementSection form={form} isActive={Boolean(promotion)} />
      </FormBody>
      <Footer>
        <Button sends label={promotion ? 'Save changes' : 'Publish'} onPress={handleSave} />
      </Footer>
    </>
  );
}
