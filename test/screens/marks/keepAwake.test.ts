import { buildElbowProject } from "../../builders/project";
import { renderMarks } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

test("Marks keeps the screen awake until it is left", async () => {
  const { services } = await renderMarks(buildElbowProject());
  expect(services.system.awakeTags.size).toBe(1);

  await pressButton("Back");

  expect(services.system.awakeTags.size).toBe(0);
});

test("Marks lets the screen sleep while another route covers it", async () => {
  const { services } = await renderMarks(buildElbowProject());

  await pressButton("Export");

  expect(services.system.awakeTags.size).toBe(0);
});

test("the step view keeps the screen awake until it and Marks are left", async () => {
  const { services } = await renderMarks(buildElbowProject());

  await pressButton("Bend step by step");
  expect(services.system.awakeTags.size).toBe(1);

  await pressButton("Close");
  await pressButton("Back");
  expect(services.system.awakeTags.size).toBe(0);
});
