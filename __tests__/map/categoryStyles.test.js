import { getPinStyle, ICONS_BY_GROUP } from "@components/map/categoryStyles";
import openApi from "../../server/openapi.json";

const { Category, CategoryGroup } = openApi.components.schemas;

test("every category has icon shapes for its pin", () => {
  const categoriesWithoutIcon = Category.enum.filter(
    (category) => !getPinStyle(category, false).iconNode,
  );

  expect(categoriesWithoutIcon).toEqual([]);
});

test("every group of the server has a filter chip", () => {
  expect(Object.keys(ICONS_BY_GROUP)).toEqual(CategoryGroup.enum);
});
