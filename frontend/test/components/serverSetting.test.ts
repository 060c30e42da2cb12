function configWith(env) {
  const replaced = jest.replaceProperty(process, "env", {
    ...process.env,
    APP_VARIANT: "",
    ...env,
  });
  try {
    let config;
    jest.isolateModules(() => (config = require("../../app.config").default));
    return config;
  } finally {
    replaced.restore();
  }
}

test.each(["http://gym.example.com", "gym.example.com"])(
  "a release build refuses the server address %s",
  (SERVER_URL) => {
    expect(() => configWith({ SERVER_URL })).toThrow(/^SERVER_URL must be/);
  },
);

test("a release build takes an HTTPS address, without its last slash", () => {
  const { extra } = configWith({ SERVER_URL: "https://gym.example.com/" });

  expect(extra.serverUrl).toBe("https://gym.example.com");
});

test("a development build may use plain HTTP", () => {
  const SERVER_URL = "http://gym.test:3000";

  const { extra } = configWith({ SERVER_URL, APP_VARIANT: "development" });

  expect(extra.serverUrl).toBe(SERVER_URL);
});
