export type NavigatorTabParams = undefined;

export type NavigatorParams = {
  RoadData: undefined;
  Search: undefined;
};
