import type { Area } from "../../area";
import { FinishedScreen } from "./FinishedScreen";
import { WorkoutScreen } from "./WorkoutScreen";

declare module "../../params" {
  interface StackParams {
    WorkoutFinished: undefined;
  }
}

export const workoutArea: Area = {
  tabs: { Workout: WorkoutScreen },
  screens: {
    WorkoutFinished: {
      component: FinishedScreen,
      title: "Workout finished",
      path: "workout-finished",
      audience: "member",
    },
  },
};
