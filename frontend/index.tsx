import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { App } from "./src/App";
import { prepareOfflineLaunch } from "./src/device/offlineLaunch";
import { createAppStore } from "./src/store/createAppStore";

const store = createAppStore();

function Root(): ReactElement {
  return <App store={store} />;
}

registerRootComponent(Root);
prepareOfflineLaunch();
