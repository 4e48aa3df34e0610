import type { DefaultValues } from 'react-hook-form';
import { limits } from '@porchlight/domain/limits';
import {
  placeCategories,
  placeDetailsSchema,
  type PlaceDetails,
  type Position,
} from '@porchlight/domain/places';
import { useState } from 'react';
import { ChoiceField } from '../../../components/Choices';
import { Field } from '../../../components/Field';
import { ScrollBody } from '../../../components/ScrollBody';
import { Submit } from '../../../components/Submit';
import { useDraftForm } from '../../../store/useDraftForm';
import { PositionPicker } from '../../map/components/PositionPicker';
import { categoryLooks } from '../../map/lib/categories';

const categories = placeCategories.map(value => ({
  value,
  ...categoryLooks[value],
}));
const schema = placeDetailsSchema.omit({ lat: true, lng: true });

type PlaceFormProps = {
  draftKey: string;
  initial: DefaultValues<PlaceDetails> & Position;
  label: string;
  onSubmit(place: PlaceDetails): unknown;
};

export function PlaceForm({
  draftKey,
  initial,
  label,
  onSubmit,
}: PlaceFormProps) {
  // Not part of the draft: each long-press means its own spot.
  const [{ lat, lng }, setPosition] = useState<Position>(initial);
  const form = useDraftForm(draftKey, {
    schema,
    initial,
    onSubmit: details => onSubmit({ ...details, lat, lng }),
  });

  return (
    <ScrollBody>
      <PositionPicker position={{ lat, lng }} onChange={setPosition} />
      <Field
        control={form.control}
        name="name"
        label="Name"
        limit={limits.placeName}
        autoCapitalize="words"
      />
      <ChoiceField
        control={form.control}
        name="category"
        label="Category"
        options={categories}
      />
      <Field
        control={form.control}
        name="description"
        label="Description"
        multiline
        limit={limits.placeDescription}
      />
      <Submit form={form} label={label} />
    </ScrollBody>
  );
}
