export type NavigatorParams = {
  RoadData: undefined;
  Search: undefined;
};
