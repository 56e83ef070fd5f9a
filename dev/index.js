import "expo";
import "./base.css";
import { launchApp } from "./launchApp";
import { mountWorkbench } from "./workbench/mountWorkbench";

const MIN_WORKBENCH_WIDTH = 760;

// The workbench loads this same page in a phone-sized iframe.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH) mountWorkbench();
else launchApp();
