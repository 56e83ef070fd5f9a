const { restartApp } = require("./app");

/** Merges `fieldsByIndex[index]` into the stored records of a collection, and restarts the app. */
async function patchStoredRecords(page, collectionName, fieldsByIndex) {
  await page.evaluate(
    ([key, changes]) => {
      const value = JSON.parse(localStorage.getItem(key));
      value.records = value.records.map((record, index) => ({ ...record, ...changes[index] }));
      localStorage.setItem(key, JSON.stringify(value));
    },
    [`printlight.${collectionName}`, fieldsByIndex],
  );
  await restartApp(page);
}

module.exports = { patchStoredRecords };
