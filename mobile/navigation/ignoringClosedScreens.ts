import type { NavigationAction, NavigationState, Router } from "@react-navigation/native";

/** A screen closes itself once its save ends. If its user has left by then, the stack would close another in its place. */
export const ignoringClosedScreens = <State extends NavigationState, Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<Router<State, Action>> => ({
  getStateForAction(state, action, options) {
    const closesItself = action.type === "GO_BACK" || action.type === "REPLACE";
    // A job's tab is not among the stack's routes either. A key begins with its screen's name.
    const isOwn = state.routeNames.some((name) => action.source?.startsWith(`${name}-`));
    const isClosed = isOwn && !state.routes.some(({ key }) => key === action.source);
    return closesItself && isClosed ? state : stack.getStateForAction(state, action, options);
  },
});
