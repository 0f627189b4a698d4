import type { ReactNode } from "react";

import { useLibrary } from "../../hooks/useAppStores";
import { foldText } from "../../utils/library/textKeys";
import { MAX_MATERIAL_LENGTH } from "../../utils/project/limits";
import { TextField } from "../form/TextField";
import { Chip } from "../ui/Chip";
import { ChipRow } from "../ui/ChipRow";

const MAX_SUGGESTION_COUNT = 8;

interface Props {
  material: string;
  onChange(material: string): void;
  onFocus(): void;
}

/** The material tag, with the tags in use as suggestions. */
export function MaterialField({ material, onChange, onFocus }: Props): ReactNode {
  const typedKey = foldText(material);
  const suggestions = useLibrary((library) => library.materials)
    .filter((tag) => tag !== material && foldText(tag).includes(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <>
      <TextField
        label="Material"
        value={material}
        onChangeText={onChange}
        maxLength={MAX_MATERIAL_LENGTH}
        placeholder="Optional"
        onFocus={onFocus}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((tag) => (
            <Chip key={tag} label={tag} onPress={() => onChange(tag)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}
