import { TEST_OF_ZONE_SET, kindOfZoneSet, recordedResults } from '@tercet/core';
import { mapValues, pick } from 'es-toolkit';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { poolUnitOf } from '../../format/zoneFigures.js';
import { readTest, testFields } from '../../format/zoneInput.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useHeldFormat } from '../../hooks/useHeldFormat.js';
import { useRecordings } from '../../hooks/useRecordings.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectSession } from '../../store/training/index.js';
import { selectLevelPlan, selectMissingResults } from '../../store/zones/index.js';
import { WAYS } from './WayChips.js';

// The tests that also give a threshold heart rate.
const HEART_SET_OF_WAY = { ride20: 'bikeHr', run30: 'hr' };

const isFilled = (texts = {}) => Object.values(texts).some(text => text?.trim());

const NONE = [];

/** A test session's date, the first result that it lacks, and what its recording says of those. */
function useTestSession(sessionId) {
  const poolUnitM = useFormat().distanceUnit('swim').metres;
  const session = useSelector(state => sessionId && selectSession(state, sessionId));
  const missing = useSelector(state => (session ? selectMissingResults(state, session) : NONE));
  const [recording] = useRecordings(session?.activities ?? NONE) ?? NONE;
  const recorded = recording ? pick(recordedResults(session, recording, poolUnitM), missing) : {};
  return { testDate: session?.date, asked: missing[0], recorded };
}

/** One entry for each zone set. Whatever is typed is saved, also under a tab that was left. */
export function useTestForm(params) {
  const today = useSelector(selectToday);
  const plan = useSelector(selectLevelPlan);
  const { testDate, asked, recorded } = useTestSession(params.sessionId);
  const [zoneSet, setZoneSet] = useState(asked ?? params.zoneSet ?? 'power');
  const [ways, setWays] = useState(plan && poolUnitOf(plan) === 'yd' ? { swim: 'yards' } : {});
  const [date, setDate] = useState(testDate < today ? testDate : today);
  const [typed, setTyped] = useState({});
  const [tried, setTried] = useState([]);
  const hasInput = Object.values(typed).some(isFilled);
  const format = useHeldFormat(hasInput);

  const entries = mapValues(TEST_OF_ZONE_SET, (test, name) => {
    const { type } = test;
    const way = ways[name] ?? Object.keys(WAYS[type])[0];
    const given = WAYS[type][way];
    const fields = testFields(format, type, given);
    const texts = mapValues(fields, (measure, field) => {
      const value = recorded[name]?.[field];
      return typed[name]?.[field] ?? (value ? measure.show(value).value : '');
    });
    const { result, refusals } = readTest({ type, date, given, fields, texts }, today);
    const key = `${name}/${way}`;
    return {
      key,
      name,
      type,
      way,
      given,
      fields,
      texts,
      isRecorded: field => Boolean(texts[field]) && typed[name]?.[field] === undefined,
      result: result && { ...test, ...result },
      refusals: tried.includes(key) ? refusals : {},
      setText: (field, text) => setTyped({ ...typed, [name]: { ...typed[name], [field]: text } }),
    };
  });
  const entry = entries[zoneSet];
  const heartEntry = plan?.equipment?.heartRate !== false && entries[HEART_SET_OF_WAY[entry.way]];
  const filled = Object.values(entries).filter(({ texts }) => isFilled(texts));

  function chooseZoneSet(chosen) {
    // A heart rate that was typed before its sport was chosen goes along.
    const isHeartSport = [zoneSet, chosen].every(name => kindOfZoneSet(name) === 'hr');
    if (isHeartSport && filled.length === 1 && filled[0] === entry && chosen !== zoneSet) {
      setTyped({ ...typed, [zoneSet]: {}, [chosen]: entry.texts });
    }
    setZoneSet(chosen);
  }

  /** The results to save, or null once the first fault is in view. */
  function check() {
    const wanted = filled.length ? filled : [entry];
    const faulty = wanted.filter(({ result }) => !result);
    setTried(faulty.map(({ key }) => key));
    if (faulty.length === 0) return wanted.map(({ result }) => result);
    if (!faulty.includes(entry) && !faulty.includes(heartEntry)) setZoneSet(faulty[0].name);
    return null;
  }

  return {
    plan,
    format,
    entry,
    heartEntry,
    filled,
    date,
    setDate,
    hasInput,
    chooseZoneSet,
    check,
    chooseWay: way => setWays({ ...ways, [zoneSet]: way }),
  };
}
