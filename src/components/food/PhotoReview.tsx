import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { sumNutrients } from '@/domain/food/nutrients';
import {
  describePhotoItem,
  listSuggestions,
  type PhotoDraft,
  type PhotoScan,
} from '@/domain/food/photoDraft';
import type { FoodPortion } from '@/domain/food/types';
import type { PhotoLog } from '@/hooks/food/usePhotoLog';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { SaveButton } from '../SaveButton';
import { StackScreen } from '../StackScreen';
import { Attribution } from './Attribution';
import { FoodPicker } from './FoodPicker';
import { MealTitle } from './MealTitle';
import { NutrientSummary } from './NutrientSummary';
import { PhotoPreview } from './PhotoPreview';
import { PhotoSuggestions } from './PhotoSuggestions';
import { PortionList } from './PortionList';

interface Props {
  photoLog: PhotoLog;
  draft: PhotoDraft;
  scan: PhotoScan;
}

function ScanBanner({ scan, isPlateEmpty }: { scan: PhotoScan; isPlateEmpty: boolean }): ReactNode {
  if (scan.candidates.length === 0) {
    const text =
      'No food found, so this didn’t count as a scan. Add the foods yourself and Ritu will know this meal next time.';
    return <Banner icon="eye-off-outline" text={text} />;
  }
  if (scan.isRemembered) {
    return <Banner icon="sparkles" tone="success" text="This looks like a meal you’ve logged." />;
  }
  if (!scan.isUnsure || !isPlateEmpty) return null;
  return (
    <Banner
      icon="help-circle-outline"
      tone="primary"
      text="Ritu isn’t sure. Pick what you ate, and it learns."
    />
  );
}

/** The photo screen with a scan result, which she corrects before anything is logged. */
export function PhotoReview({ photoLog, draft, scan }: Props): ReactNode {
  const navigation = useNavigation();
  const [isPicking, setIsPicking] = useState(false);
  const { items, target } = draft;
  const isPlateEmpty = items.length === 0;
  const setItems = (newItems: FoodPortion[]): void =>
    photoLog.updateDraft({ ...draft, items: newItems });

  function addItems(portions: FoodPortion[]): void {
    setItems([...items, ...portions]);
    setIsPicking(false);
  }

  async function logItems(): Promise<void> {
    if (await photoLog.logItems(draft)) navigation.goBack();
  }

  if (isPicking) return <FoodPicker title="Add a food" onFinish={addItems} />;

  const suggestions = (
    <PhotoSuggestions
      suggestions={listSuggestions(scan, items)}
      items={items}
      onChange={setItems}
    />
  );
  const footer = isPlateEmpty ? (
    <Button variant="secondary" label="Use another photo" onPress={photoLog.discardDraft} />
  ) : (
    <SaveButton label={`Add to ${target.meal}`} onPress={logItems} />
  );
  return (
    <StackScreen
      isModal
      titleControl={
        <MealTitle
          target={target}
          onChange={(meal) => photoLog.updateDraft({ ...draft, target: { ...target, meal } })}
        />
      }
      footer={footer}
    >
      <PhotoPreview uri={draft.photoUri} aspectRatio={2} onDiscard={photoLog.discardDraft} />
      <ScanBanner scan={scan} isPlateEmpty={isPlateEmpty} />
      {isPlateEmpty && suggestions}
      <PortionList
        title="On your plate"
        addLabel="Search for a food"
        portions={items}
        describePortion={(item) => describePhotoItem(scan, item)}
        onChange={setItems}
        onAdd={() => setIsPicking(true)}
      />
      {!isPlateEmpty && <NutrientSummary nutrients={sumNutrients(items)} />}
      {!isPlateEmpty && suggestions}
      <Attribution foods={items} />
    </StackScreen>
  );
}
