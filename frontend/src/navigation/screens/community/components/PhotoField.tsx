import { useState, type ReactElement } from "react";
import { Button, Notice, Stack } from "../../../../components";
import { pickPhoto, type Photo } from "../../../../device/photoPicker";
import { PostPhoto } from "./PostPhoto";

interface PhotoFieldProps {
  photo: Photo | null;
  onChange: (photo: Photo | null) => void;
}

export function PhotoField({ photo, onChange }: PhotoFieldProps): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);

  function choose(): void {
    setHasFailed(false);
    pickPhoto().then(onChange, () => setHasFailed(true));
  }

  return photo ? (
    <Stack>
      <PostPhoto
        source={{ uri: photo.uri }}
        label="The photo for your post"
        aspectRatio={photo.aspectRatio}
      />
      <Button
        label="Remove photo"
        variant="dangerLink"
        size="small"
        onPress={() => onChange(null)}
      />
    </Stack>
  ) : (
    <Stack>
      <Button label="Add photo" variant="add" onPress={choose} />
      {hasFailed && (
        <Notice
          tone="error"
          message="That photo could not be read. Choose another."
        />
      )}
    </Stack>
  );
}
