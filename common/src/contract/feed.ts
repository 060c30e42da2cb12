import { z } from "zod";
import {
  acknowledged,
  draftId,
  id,
  idParams,
  instant,
  next,
  pageQuery,
  text,
} from "./fields.ts";
import { route } from "./route.ts";

export const MAX_POST_LENGTH = 1000;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_TAGS = 10;

/** What posts and comments share. The author has no id here, only the name they chose. */
const authored = z.object({
  id,
  authorName: z.string(),
  byStaff: z.boolean(),
  mine: z.boolean(),
  text: z.string(),
  at: instant,
  /** Hidden after reports. Only its author still receives it. */
  hidden: z.boolean(),
});
export type Authored = z.infer<typeof authored>;

const post = authored.extend({
  photoUrl: z.string().nullable(),
  /** Width over height. */
  photoAspectRatio: z.number().nullable(),
  taggedNames: z.array(z.string()),
  commentCount: z.int(),
});
export type Post = z.infer<typeof post>;

export const newPost = z.strictObject({
  draftId,
  text: text("Post", MAX_POST_LENGTH),
  mediaId: id.nullish(),
  taggedIds: z
    .array(id)
    .max(MAX_TAGS, `A post can tag at most ${MAX_TAGS} members`)
    .optional(),
});
export type NewPost = z.infer<typeof newPost>;

export const newComment = z.strictObject({
  draftId,
  text: text("Comment", MAX_COMMENT_LENGTH),
});
export type NewComment = z.infer<typeof newComment>;

export const feedRoutes = {
  listPosts: route({
    method: "GET",
    path: "/posts",
    summary: "The feed, newest first",
    access: "signedIn",
    query: pageQuery,
    response: z.object({ posts: z.array(post), next }),
  }),
  getPost: route({
    method: "GET",
    path: "/posts/:id",
    summary: "One post",
    access: "signedIn",
    params: idParams,
    response: post,
  }),
  createPost: route({
    method: "POST",
    path: "/posts",
    summary: "Post text, with an optional photo and tags",
    access: "signedIn",
    body: newPost,
    response: post,
  }),
  deletePost: route({
    method: "DELETE",
    path: "/posts/:id",
    summary: "Delete your own post, with its photo and comments",
    access: "signedIn",
    params: idParams,
    response: acknowledged,
  }),
  listComments: route({
    method: "GET",
    path: "/posts/:id/comments",
    summary: "A post's comments, newest first",
    access: "signedIn",
    params: idParams,
    query: pageQuery,
    response: z.object({ comments: z.array(authored), next }),
  }),
  addComment: route({
    method: "POST",
    path: "/posts/:id/comments",
    summary: "Comment on a post",
    access: "signedIn",
    params: idParams,
    body: newComment,
    response: authored,
  }),
  removeComment: route({
    method: "DELETE",
    path: "/comments/:id",
    summary: "Delete your own comment",
    access: "signedIn",
    params: idParams,
    response: acknowledged,
  }),
};
