export default [
  {
    name: "reception",
    async open(page, server) {
      await page.goto(/Reception +(\S+)/.exec(server.output())[1]);
      await page.getByRole("img", { name: "QR code for check-in" }).waitFor();
    },
  },
];
