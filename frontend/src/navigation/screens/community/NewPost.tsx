import {
  MAX_POST_LENGTH,
  MAX_TAGS,
  newPost,
  refusal,
  type NewPost,
  type TaggableMember,
} from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useRef, useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useCreatePostMutation } from "../../../api/communityApi";
import { useUploadMediaMutation } from "../../../api/mediaApi";
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  FormField,
  Notice,
  Screen,
} from "../../../components";
import type { Photo } from "../../../device/photoPicker";
import { useTemporaryFile } from "../../../hooks/useTemporaryFile";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { formatNumber } from "../../../utils/format";
import type { ScreenProps } from "../../params";
import { MemberPicker } from "./components/MemberPicker";
import { PhotoField } from "./components/PhotoField";

export function NewPostScreen({
  navigation,
  route,
}: ScreenProps<"NewPost">): ReactElement {
  const isOnline = useIsOnline();
  const { control, handleSubmit, formState } = useForm<NewPost>({
    resolver: zodResolver(newPost),
    defaultValues: { text: route.params?.text ?? "" },
  });
  const [draftId] = useState(randomUUID);
  const text = useWatch({ control, name: "text" });
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [tagged, setTagged] = useState<TaggableMember[]>([]);
  const [isTagging, setIsTagging] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const [uploadMedia] = useUploadMediaMutation();
  const [createPost] = useCreatePostMutation();
  const uploaded = useRef<{ uri: string; id: string }>(null);
  const hasDraft = formState.isDirty || photo !== null || tagged.length > 0;

  useTemporaryFile(photo?.uri);

  // A retry after a failed post does not send the photo a second time.
  async function uploadOnce({ uri }: Photo): Promise<string> {
    if (uploaded.current?.uri !== uri) {
      const file = { uri, name: "photo.jpg", mimeType: "image/jpeg" };
      const { id } = await uploadMedia({ file }).unwrap();
      uploaded.current = { uri, id };
    }
    return uploaded.current.id;
  }

  async function publish(draft: NewPost): Promise<void> {
    setFailure(undefined);
    try {
      const mediaId = photo && (await uploadOnce(photo));
      const taggedIds = tagged.map((member) => member.id);
      await createPost({
        body: { ...draft, draftId, mediaId, taggedIds },
      }).unwrap();
      navigation.goBack();
    } catch (error) {
      // A draft left open for a day outlives its upload, so Retry sends the photo again.
      if (refusal.safeParse(error).data?.code === "media_unusable")
        uploaded.current = null;
      setFailure(error);
    }
  }

  return (
    <Screen
      title="New post"
      footer={<ErrorNotice error={failure} />}
      dock={
        <Button
          label={failure ? "Retry" : "Post"}
          busy={formState.isSubmitting}
          disabled={!isOnline}
          onPress={() => void handleSubmit(publish)()}
        />
      }
    >
      {!isOnline && (
        <Notice
          tone="info"
          message="Posting needs a connection. Your draft stays here."
        />
      )}
      <FormField
        control={control}
        name="text"
        label="Your post"
        placeholder="How did it go?"
        hint={`${formatNumber(text.length)} of ${formatNumber(MAX_POST_LENGTH)} characters`}
        multiline
      />
      <PhotoField photo={photo} onChange={setPhoto} />
      {isTagging ? (
        <MemberPicker
          label="Tag members"
          limit={MAX_TAGS}
          chosen={tagged}
          onChange={setTagged}
        />
      ) : (
        <Button
          label="Tag members"
          variant="add"
          onPress={() => setIsTagging(true)}
        />
      )}
      <DiscardGuard when={hasDraft && !formState.isSubmitting} />
    </Screen>
  );
}
