import { routes } from "@gym-check/common";

export const SETUP_TOKEN = "test-setup-token";
export const PASSWORD = "correct horse battery";

/**
 * Calls the API as one person. `send(method, url, headers, payload)` is the transport.
 * `get`, `post` and the rest return `{status, body}`; `call` takes a route's name in
 * the contract, returns the body, and throws on a refusal.
 */
export function createClient(send, token?: string) {
  const request = (method, url, payload?) =>
    send(
      method,
      url,
      token ? { authorization: `Bearer ${token}` } : {},
      payload,
    );
  const attempt = (
    name,
    { params, query, body }: Record<string, unknown> = {},
  ) => {
    const { method, path } = routes[name];
    const url = path.replace(/:(\w+)/g, (_, key) =>
      encodeURIComponent(params[key]),
    );
    return request(
      method,
      query ? `${url}?${new URLSearchParams(query)}` : url,
      body,
    );
  };
  return {
    token,
    request,
    attempt,
    get: (url) => request("GET", url),
    post: (url, body?) => request("POST", url, body),
    put: (url, body?) => request("PUT", url, body),
    patch: (url, body?) => request("PATCH", url, body),
    delete: (url, body?) => request("DELETE", url, body),
    upload(
      url,
      bytes,
      { name = "upload", type = "application/octet-stream" } = {},
    ) {
      const form = new FormData();
      form.append("file", new Blob([bytes], { type }), name);
      return request("POST", url, form);
    },
    async call(name, input?) {
      const { status, body } = await attempt(name, input);
      if (status >= 300)
        throw new Error(`${name}: ${status} ${JSON.stringify(body)}`);
      return body;
    },
  };
}

/** The transport for a server that is listening. */
export function overHttp(origin: string) {
  return async (method, url, headers, payload) => {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(origin + url, {
      method,
      headers: isJson
        ? { ...headers, "content-type": "application/json" }
        : headers,
      body: isJson ? JSON.stringify(payload) : payload,
    });
    return toReply(
      response.status,
      Object.fromEntries(response.headers),
      Buffer.from(await response.arrayBuffer()),
    );
  };
}

export function toReply(status, headers, bytes) {
  const text = bytes.toString();
  return {
    status,
    headers,
    bytes,
    body: headers["content-type"]?.includes("json") ? JSON.parse(text) : text,
  };
}

/** Sets up a gym on an empty server, through the API. People are clients with `id`, `email`, `password` and `user`. */
export async function setUpTestGym(
  send,
  { timeZone = "America/Sao_Paulo" } = {},
) {
  const anonymous = createClient(send);
  const toPerson = ({ token, user }) => ({
    ...createClient(send, token),
    id: user.id,
    email: user.email,
    password: PASSWORD,
    user,
  });
  const admin = toPerson(
    await anonymous.call("setUp", {
      body: {
        setupToken: SETUP_TOKEN,
        gymName: "Iron Works",
        timeZone,
        admin: {
          firstName: "Olga",
          lastName: "Owner",
          email: "owner@example.com",
          password: PASSWORD,
          birthDate: "1980-05-17",
        },
      },
    }),
  );
  let enrolled = 0;

  /** Enrols and activates someone. Other fields, such as `displayMode`, go to `PATCH /me`. */
  async function addMember(firstName = "Ana", details = {}) {
    enrolled += 1;
    const {
      lastName = "Silva",
      email = `person${enrolled}@example.com`,
      role,
      ...choices
    } = details;
    const { inviteCode } = await admin.call("createMember", {
      body: { firstName, lastName, email, role },
    });
    const invited = await anonymous.call("signIn", {
      body: { email, inviteCode },
    });
    const person = toPerson(
      await createClient(send, invited.token).call("activate", {
        body: {
          confirmsAdult: true,
          birthDate: "1990-01-31",
          password: PASSWORD,
        },
      }),
    );
    if (Object.keys(choices).length > 0)
      person.user = await person.call("updateMe", { body: choices });
    return person;
  }

  const checkInCode = async () => (await admin.call("getCheckInCode")).code;
  return {
    anonymous,
    admin,
    addMember,
    addInstructor: (firstName = "Ivo", details = {}) =>
      addMember(firstName, { ...details, role: "instructor" }),
    /** A client for any token or key. */
    as: (token) => createClient(send, token),
    signIn: async (email, password = PASSWORD) =>
      toPerson(await anonymous.call("signIn", { body: { email, password } })),
    checkInCode,
    checkIn: async (member, extra = {}) =>
      member.post("/checkins", {
        code: await checkInCode(),
        method: "code",
        ...extra,
      }),
  };
}
