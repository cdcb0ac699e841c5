// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
    "/records/{type}/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read one record or its tombstone */
        get: operations["getRecord"];
        /** Write one record and return the winner: the newer `updatedAt`, or the stored on a tie */
        put: operations["putRecord"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/records/batch": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Write up to 500 records and return one result for each, in request order */
        post: operations["putRecordBatch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the records written after a cursor; `minDate` leaves out older logs */
        get: operations["getSyncPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the server reaches its database */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a six-digit sign-in code */
        post: operations["sendSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a sign-in code for a session, creating the account if it is new */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Say which identity providers are configured */
        get: operations["getIdentityProviders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/oauth": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange an Apple or Google identity token for a session */
        post: operations["signInWithIdentity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End the current session */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the member's address, Premium status and remaining quotas */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /** Delete the account and all of its data */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Stream all of the member's data as one JSON document */
        get: operations["exportAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/receipts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify a signed App Store transaction or a Google Play purchase token */
        post: operations["submitReceipt"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/notifications/app-store": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Receive an App Store Server Notification, authenticated by Apple's signature */
        post: operations["receiveAppStoreNotification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/notifications/google-play": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Receive a Google Play notification, authenticated by Pub/Sub's OpenID token */
        post: operations["receiveGooglePlayNotification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/food/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search the food catalogue; `diet` defaults to the member's profile */
        get: operations["searchFoods"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/food/barcode/{code}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Look up a barcode in the member's custom foods, then in the catalogue */
        get: operations["getFoodByBarcode"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/food/items/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a catalogue food */
        get: operations["getFood"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/food/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Recognize the foods in a JPEG, PNG or WebP photo of at most 10 MB and 50 megapixels */
        post: operations["scanPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/food/photo/{id}/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Remember the foods and grams of a scanned photo, or forget it if `items` is empty */
        put: operations["confirmPhotoItems"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exercises": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the exercise catalogue */
        get: operations["listExercises"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coach/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a message to the coach */
        post: operations["sendCoachMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        RecordDataByType: {
            profile: components["schemas"]["Profile"];
            food: components["schemas"]["CustomFood"];
            savedMeal: components["schemas"]["SavedMeal"];
            servingSize: components["schemas"]["ServingSize"];
            habit: components["schemas"]["Habit"];
            reminder: components["schemas"]["Reminder"];
            workoutPlan: components["schemas"]["WorkoutPlan"];
            workoutRoutine: components["schemas"]["WorkoutRoutine"];
            waterLog: components["schemas"]["WaterLog"];
            foodLog: components["schemas"]["FoodLog"];
            cycleDay: components["schemas"]["CycleDay"];
            weightEntry: components["schemas"]["WeightEntry"];
            recoveryCheckIn: components["schemas"]["RecoveryCheckIn"];
            habitCheck: components["schemas"]["HabitCheck"];
            planDay: components["schemas"]["PlanDay"];
            workoutSession: components["schemas"]["WorkoutSession"];
            chatMessage: components["schemas"]["ChatMessage"];
        };
        Profile: {
            goal: components["schemas"]["Goal"];
            birthYear: number;
            heightCm: number;
            weightKg: number;
            targetWeightKg: number;
            /** @enum {string} */
            activity: "sedentary" | "light" | "moderate" | "active";
            fitnessLevel: components["schemas"]["Level"];
            place: components["schemas"]["Place"];
            diet: components["schemas"]["Diet"];
            kcalTarget: number;
            proteinG: number;
            carbG: number;
            fatG: number;
            waterTargetMl: number;
            cycleLengthDays: number;
            periodLengthDays: number;
            /** Format: date-time */
            disclaimerAcceptedAt: string;
            /** @default [] */
            customTargets: ("kcal" | "macros" | "water")[];
            /**
             * @default natural
             * @enum {string}
             */
            lifeStage: "natural" | "hormonal_contraception" | "pregnant" | "postpartum" | "perimenopause" | "no_periods";
            /**
             * Format: date
             * @default null
             */
            lifeStageSince: string | null;
            /** @default [] */
            equipment: components["schemas"]["Equipment"][];
            /**
             * @default metric
             * @enum {string}
             */
            units: "metric" | "imperial";
            /** @default false */
            swapsExercisesDuringPeriod: boolean;
            /** @default false */
            showsPeriodOnLockScreen: boolean;
        };
        /** @enum {string} */
        Goal: "lose_weight" | "tone" | "strength" | "habits" | "wellness";
        /** @enum {string} */
        Level: "beginner" | "intermediate" | "advanced";
        /** @enum {string} */
        Place: "home" | "gym" | "both";
        /** @enum {string} */
        Diet: "veg" | "non_veg" | "vegan" | "eggetarian";
        /** @enum {string} */
        Equipment: "dumbbell" | "kettlebell" | "barbell" | "plate" | "resistance_band" | "mini_band" | "cable" | "machine" | "cardio_machine" | "bench" | "box" | "chair" | "wall" | "pull_up_bar" | "dip_bars" | "suspension_trainer" | "stability_ball" | "medicine_ball" | "jump_rope" | "battle_ropes" | "sliders" | "ab_wheel" | "foam_roller" | "yoga_block" | "yoga_strap" | "pilates_ring" | "hula_hoop" | "bicycle" | "pool" | "stairs";
        CustomFood: {
            name: string;
            /** @enum {string} */
            region: "indian" | "international";
            barcode: string | null;
            per100g: components["schemas"]["Per100g"];
            servingUnits: components["schemas"]["ServingUnit"][];
            recipe?: components["schemas"]["Recipe"];
        };
        Per100g: {
            kcal: number;
            protein: number;
            carb: number;
            fat: number;
            fibre?: number | null;
            ironMg?: number | null;
            calciumMg?: number | null;
        };
        ServingUnit: {
            label: string;
            grams: number;
        };
        Recipe: {
            ingredients: components["schemas"]["FoodPortion"][];
            oilTeaspoons: number;
            servingCount: number;
            cookedGrams: number | null;
        };
        FoodPortion: {
            foodId: string | null;
            name: string;
            grams: number | null;
            kcal: number;
            protein: number;
            carb: number;
            fat: number;
            fibre?: number | null;
            ironMg?: number | null;
            calciumMg?: number | null;
            unit?: components["schemas"]["ServingUnit"];
            /** @enum {string} */
            source?: "usda" | "ritu" | "open_food_facts" | "member";
        };
        SavedMeal: {
            name: string;
            items: components["schemas"]["FoodPortion"][];
        };
        ServingSize: {
            label: string;
            grams: number;
            foodId: string;
            foodName: string;
        };
        Habit: {
            name: string;
            /** @enum {string} */
            target: "daily";
            /** Format: date-time */
            createdAt: string;
        };
        Reminder: {
            kind: components["schemas"]["ReminderKind"];
            time: string;
            days: number[];
            enabled: boolean;
            habitId?: string;
        };
        /** @enum {string} */
        ReminderKind: "water" | "workout" | "meal" | "period" | "habit";
        WorkoutPlan: {
            /** Format: date */
            startDate: string;
            weeks: number;
            /** @enum {string} */
            status: "active" | "archived";
            /** @enum {string} */
            source: "generated" | "coach_adjusted";
            /** Format: date-time */
            createdAt: string;
            /**
             * @default beginners
             * @enum {string}
             */
            programme: "weight_loss" | "fat_burning" | "strength" | "toning" | "home" | "gym" | "hiit" | "yoga" | "beginners";
            /**
             * @default home
             * @enum {string}
             */
            place: "home" | "gym" | "both";
            /**
             * @default [
             *       1,
             *       3,
             *       5
             *     ]
             */
            weekdays: number[];
            /** @default false */
            isGentle: boolean;
        };
        WorkoutRoutine: {
            name: string;
            items: components["schemas"]["PlanItem"][];
        };
        PlanItem: {
            exerciseId: string;
            sets: number;
            reps: number | null;
            seconds: number | null;
            restSec: number;
        };
        WaterLog: {
            /** Format: date-time */
            at: string;
            ml: number;
        };
        FoodLog: {
            foodId: string | null;
            name: string;
            grams: number | null;
            kcal: number;
            protein: number;
            carb: number;
            fat: number;
            fibre?: number | null;
            ironMg?: number | null;
            calciumMg?: number | null;
            unit?: components["schemas"]["ServingUnit"];
            /** @enum {string} */
            source?: "usda" | "ritu" | "open_food_facts" | "member";
            meal: components["schemas"]["Meal"];
            /** @enum {string} */
            method: "search" | "barcode" | "photo" | "quick";
            /** Format: date-time */
            loggedAt?: string;
        };
        /** @enum {string} */
        Meal: "breakfast" | "lunch" | "dinner" | "snack";
        CycleDay: {
            flow: components["schemas"]["Flow"] | null;
            symptoms: string[];
            mood: number | null;
            energy: number | null;
            note: string;
            excludesCycle?: boolean;
            dismissedNotices?: ("missed_log" | "long_bleeding" | "no_period" | "irregular_cycles" | "unexpected_bleeding")[];
        };
        /** @enum {string} */
        Flow: "none" | "spotting" | "light" | "medium" | "heavy";
        WeightEntry: {
            kg: number;
        };
        RecoveryCheckIn: {
            sleepHours: number;
            soreness: number;
        };
        HabitCheck: {
            habitId: string;
        };
        PlanDay: {
            planId: string;
            title: string;
            items: components["schemas"]["PlanItem"][];
            /** @enum {string} */
            status: "pending" | "done" | "skipped";
            /** @default [] */
            warmUp: components["schemas"]["PlanItem"][];
            /** @default [] */
            coolDown: components["schemas"]["PlanItem"][];
            /**
             * @default home
             * @enum {string}
             */
            place: "home" | "gym";
            /** @default false */
            isLight: boolean;
            /** @default false */
            isEdited: boolean;
        };
        WorkoutSession: {
            planDayId: string | null;
            /** Format: date-time */
            startedAt: string;
            /** Format: date-time */
            endedAt: string;
            effort: number;
            kcalEstimate: number;
            completedItems: number;
            title?: string;
            activity?: components["schemas"]["Activity"];
            exercises?: components["schemas"]["LoggedExercise"][];
        };
        /** @enum {string} */
        Activity: "walk" | "run" | "cycle" | "swim" | "dance" | "yoga" | "sport" | "hike" | "other";
        LoggedExercise: {
            exerciseId: string;
            name: string;
            target: {
                sets: number;
                reps: number;
            } | null;
            sets: components["schemas"]["LoggedSet"][];
        };
        LoggedSet: {
            reps: number | null;
            seconds: number | null;
            kg: number | null;
        };
        ChatMessage: {
            /** @enum {string} */
            role: "user" | "coach";
            text: string;
            /** Format: date-time */
            createdAt: string;
            actionProposal: {
                /** @enum {string} */
                type: "set_water_goal";
                ml: number;
            } | {
                /** @enum {string} */
                type: "set_kcal_target";
                kcal: number;
            } | {
                /** @enum {string} */
                type: "log_water";
                ml: number;
                /** Format: date */
                date: string;
            } | {
                /** @enum {string} */
                type: "log_weight";
                kg: number;
                /** Format: date */
                date: string;
            } | {
                /** @enum {string} */
                type: "log_food";
                items: components["schemas"]["FoodPortion"][];
                meal: components["schemas"]["Meal"];
                /** Format: date */
                date: string;
            } | {
                /** @enum {string} */
                type: "add_habit";
                name: string;
            } | {
                /** @enum {string} */
                type: "set_reminder";
                kind: components["schemas"]["ReminderKind"];
                time: string;
                days: number[];
                habitName?: string;
            } | {
                /** @enum {string} */
                type: "change_plan";
                change: components["schemas"]["PlanChange"];
            } | null;
            /** @enum {string} */
            actionStatus: "none" | "applied" | "dismissed";
            kind?: components["schemas"]["CoachReplyKind"];
        };
        PlanChange: {
            /** @enum {string} */
            kind: "lighten_day";
            /** Format: date */
            date: string;
        } | {
            /** @enum {string} */
            kind: "skip_day";
            /** Format: date */
            date: string;
        } | {
            /** @enum {string} */
            kind: "move_day";
            /** Format: date */
            date: string;
            /** Format: date */
            toDate: string;
        } | {
            /** @enum {string} */
            kind: "swap_exercise";
            exerciseId: string;
            replacementId: string | null;
        } | {
            /** @enum {string} */
            kind: "adjust_difficulty";
            /** @enum {string} */
            direction: "easier" | "harder";
        } | {
            /** @enum {string} */
            kind: "new_plan";
            /** @enum {string} */
            programme?: "weight_loss" | "fat_burning" | "strength" | "toning" | "home" | "gym" | "hiit" | "yoga" | "beginners";
            place?: components["schemas"]["Place"];
            daysPerWeek?: number;
        };
        /** @enum {string} */
        CoachReplyKind: "answer" | "safety" | "clarification" | "out_of_scope";
        /** @enum {string} */
        DatedRecordType: "waterLog" | "foodLog" | "cycleDay" | "weightEntry" | "recoveryCheckIn" | "habitCheck" | "planDay" | "workoutSession" | "chatMessage";
        WireRecord: {
            type: components["schemas"]["RecordType"];
            id: string;
            /** Format: date */
            date: string | null;
            /** Format: date-time */
            updatedAt: string;
            /** @description The schema of `type` in RecordDataByType, or null for a tombstone. */
            data: {
                [key: string]: unknown;
            } | null;
        };
        /** @enum {string} */
        RecordType: "profile" | "food" | "savedMeal" | "servingSize" | "habit" | "reminder" | "workoutPlan" | "workoutRoutine" | "waterLog" | "foodLog" | "cycleDay" | "weightEntry" | "recoveryCheckIn" | "habitCheck" | "planDay" | "workoutSession" | "chatMessage";
        Problem: {
            title: string;
            status: number;
            code: string;
            detail: string;
            errors?: {
                field: string;
                message: string;
            }[];
            /** Format: date-time */
            serverTime?: string;
            /** Format: date-time */
            resetsAt?: string;
            retryAfterSeconds?: number;
        };
        WriteResult: {
            /** @enum {string} */
            status: "stored";
            record: components["schemas"]["WireRecord"];
        } | {
            /** @enum {string} */
            status: "rejected";
            problem: components["schemas"]["Problem"];
        };
        SyncPage: {
            records: components["schemas"]["WireRecord"][];
            cursor: number;
            hasMore: boolean;
            /** @description Changes when the database is restored. */
            generation: string;
        };
        Session: {
            token: string;
            /** Format: uuid */
            userId: string;
        };
        Account: {
            /** Format: uuid */
            userId: string;
            email: string | null;
            /**
             * Format: date-time
             * @description Null unless Premium is active.
             */
            premiumUntil: string | null;
            /** @description Null means unlimited. */
            coachMessagesRemaining: number | null;
            /** @description Null means unlimited. */
            photoScansRemaining: number | null;
        };
        Export: {
            /** @enum {string} */
            format: "ritu-export";
            /** @enum {number} */
            version: 1;
            /** Format: date-time */
            exportedAt: string;
            account: components["schemas"]["Account"];
            records: components["schemas"]["WireRecord"][];
        } & {
            [key: string]: unknown;
        };
        Food: {
            id: string;
            name: string;
            /** @enum {string} */
            region: "indian" | "international";
            barcode: string | null;
            per100g: {
                kcal: number | null;
                protein: number;
                carb: number;
                fat: number;
                fibre?: number | null;
                ironMg?: number | null;
                calciumMg?: number | null;
            };
            servingUnits: components["schemas"]["ServingUnit"][];
            ownerId: string | null;
            brand: string | null;
            dietTag: components["schemas"]["DietTag"] | null;
            /** @enum {string} */
            source: "usda" | "ritu" | "open_food_facts" | "member";
        };
        /** @enum {string} */
        DietTag: "vegan" | "veg" | "egg" | "non_veg";
        PhotoScan: {
            candidates: components["schemas"]["PhotoCandidate"][];
            isRemembered: boolean;
            isUnsure: boolean;
            remainingScans: number | null;
        };
        PhotoCandidate: {
            label: string;
            foodId: string;
            name: string;
            grams: number;
            confidence: number;
            food: components["schemas"]["Food"];
            /** @enum {string} */
            role: "item" | "alternative";
            /** @enum {string} */
            portionSource: "remembered" | "usual" | "typical";
            variants: components["schemas"]["Food"][];
        };
        PhotoConfirmation: {
            items: {
                foodId: string;
                grams: number;
            }[];
        };
        Exercise: {
            id: string;
            name: string;
            aliases: string[];
            bodyParts: components["schemas"]["BodyPart"][];
            targetMuscles: components["schemas"]["Muscle"][];
            equipment: components["schemas"]["Equipment"][];
            level: components["schemas"]["Level"];
            type: components["schemas"]["ExerciseType"];
            pattern: components["schemas"]["MovementPattern"];
            /** @enum {string} */
            position: "standing" | "seated" | "kneeling" | "supine" | "prone" | "side_lying" | "hanging";
            /** @enum {string} */
            impact: "low" | "moderate" | "high";
            met: number;
            tier: number;
            isUnilateral: boolean;
            /** @enum {string} */
            pregnancy: "suitable" | "modify" | "avoid";
            steps: string[];
            mistakes: string[];
            levelNote: string;
            defaultReps: number | null;
            defaultSeconds: number | null;
            phaseCaution: string | null;
            animationUrl: string;
            posterUrl: string;
        };
        /** @enum {string} */
        BodyPart: "glutes" | "legs" | "hips" | "core" | "back" | "chest" | "shoulders" | "arms" | "neck" | "pelvic_floor" | "full_body";
        /** @enum {string} */
        Muscle: "glutes" | "quads" | "hamstrings" | "calves" | "shins" | "adductors" | "abductors" | "hip_flexors" | "abs" | "obliques" | "lower_back" | "lats" | "upper_back" | "chest" | "shoulders" | "biceps" | "triceps" | "forearms" | "neck" | "pelvic_floor";
        /** @enum {string} */
        ExerciseType: "strength" | "cardio" | "hiit" | "yoga" | "mobility";
        /** @enum {string} */
        MovementPattern: "squat" | "lunge" | "hinge" | "bridge" | "hip_extension" | "hip_abduction" | "hip_adduction" | "knee_extension" | "knee_flexion" | "calf_raise" | "horizontal_push" | "vertical_push" | "horizontal_pull" | "vertical_pull" | "chest_fly" | "shoulder_raise" | "rear_shoulder" | "elbow_flexion" | "elbow_extension" | "grip" | "carry" | "core_flexion" | "core_stability" | "core_rotation" | "core_lateral" | "back_extension" | "jump" | "conditioning" | "steady_cardio" | "dynamic_mobility" | "static_stretch" | "standing_pose" | "balance" | "forward_fold" | "backbend" | "twist" | "hip_opener" | "inversion" | "flow" | "restorative" | "breathing" | "pelvic_floor";
        CoachResponse: {
            reply: components["schemas"]["CoachReply"];
            /** @description Null means unlimited. */
            remainingCount: number | null;
        };
        CoachReply: {
            kind: components["schemas"]["CoachReplyKind"];
            /** @description Plain text. `**bold**` is the only markup. */
            text: string;
            actionProposal: {
                /** @enum {string} */
                type: "set_water_goal";
                ml: number;
            } | {
                /** @enum {string} */
                type: "set_kcal_target";
                kcal: number;
            } | {
                /** @enum {string} */
                type: "log_water";
                ml: number;
                /** Format: date */
                date: string;
            } | {
                /** @enum {string} */
                type: "log_weight";
                kg: number;
                /** Format: date */
                date: string;
            } | {
                /** @enum {string} */
                type: "log_food";
                items: components["schemas"]["FoodPortion"][];
                meal: components["schemas"]["Meal"];
                /** Format: date */
                date: string;
            } | {
                /** @enum {string} */
                type: "add_habit";
                name: string;
            } | {
                /** @enum {string} */
                type: "set_reminder";
                kind: components["schemas"]["ReminderKind"];
                time: string;
                days: number[];
                habitName?: string;
            } | {
                /** @enum {string} */
                type: "change_plan";
                change: components["schemas"]["PlanChange"];
            } | null;
        };
        CoachRequest: {
            id: string;
            text: string;
            /** @example Asia/Kolkata */
            timeZone: string;
            context?: components["schemas"]["CoachContext"];
        };
        CoachContext: {
            profile?: {
                goal?: components["schemas"]["Goal"];
                heightCm?: number;
                weightKg?: number;
                targetWeightKg?: number;
                fitnessLevel?: components["schemas"]["Level"];
                place?: components["schemas"]["Place"];
                diet?: components["schemas"]["Diet"];
                kcalTarget?: number;
                proteinG?: number;
                carbG?: number;
                fatG?: number;
                waterTargetMl?: number;
                /**
                 * @default natural
                 * @enum {string}
                 */
                lifeStage: "natural" | "hormonal_contraception" | "pregnant" | "postpartum" | "perimenopause" | "no_periods";
                /** @default [] */
                equipment: components["schemas"]["Equipment"][];
                /**
                 * @default metric
                 * @enum {string}
                 */
                units: "metric" | "imperial";
                age?: number;
            };
            days?: components["schemas"]["CoachDaySummary"][];
            week?: {
                averageKcal?: number;
                averageProteinG?: number;
                averageWaterMl?: number;
                averageSleepHours?: number;
                workoutCount?: number;
                workoutMinutes?: number;
                loggedDayCount?: number;
            };
            weight?: {
                latestKg: number;
                /** Format: date */
                date: string;
                change?: {
                    kg: number;
                    dayCount: number;
                };
            };
            cycle?: {
                day?: number;
                /** @enum {string} */
                phase?: "menstrual" | "follicular" | "ovulatory" | "luteal";
                /** Format: date */
                lastPeriodStart?: string;
                cycleLengthDays?: number;
                /** Format: date */
                nextPeriodStart?: string;
                nextPeriodRange?: {
                    /** Format: date */
                    start: string;
                    /** Format: date */
                    end: string;
                };
                daysLate?: number;
                /** Format: date */
                ovulationDate?: string;
                fertileWindow?: {
                    /** Format: date */
                    start: string;
                    /** Format: date */
                    end: string;
                };
                patterns?: string[];
            };
            recovery?: {
                /** @enum {string} */
                level: "low" | "moderate" | "high";
                reasons: string[];
            };
            plan?: {
                days: {
                    /** Format: date */
                    date: string;
                    title: string;
                    /** @enum {string} */
                    status: "pending" | "done" | "skipped";
                    minutes?: number;
                    exercises: {
                        exerciseId: string;
                        name: string;
                    }[];
                }[];
            };
            habits?: {
                name: string;
                streakDays: number;
                isDoneToday: boolean;
            }[];
            reminders?: {
                kind: components["schemas"]["ReminderKind"];
                time: string;
                days: number[];
                habitName?: string;
            }[];
            customFoods?: {
                name: string;
                per100g: components["schemas"]["Per100g"];
                servingUnits: components["schemas"]["ServingUnit"][];
                id: string;
            }[];
            messages?: {
                /** @enum {string} */
                role: "user" | "coach";
                text: string;
                actionProposal?: {
                    /** @enum {string} */
                    type: "set_water_goal";
                    ml: number;
                } | {
                    /** @enum {string} */
                    type: "set_kcal_target";
                    kcal: number;
                } | {
                    /** @enum {string} */
                    type: "log_water";
                    ml: number;
                    /** Format: date */
                    date: string;
                } | {
                    /** @enum {string} */
                    type: "log_weight";
                    kg: number;
                    /** Format: date */
                    date: string;
                } | {
                    /** @enum {string} */
                    type: "log_food";
                    items: components["schemas"]["FoodPortion"][];
                    meal: components["schemas"]["Meal"];
                    /** Format: date */
                    date: string;
                } | {
                    /** @enum {string} */
                    type: "add_habit";
                    name: string;
                } | {
                    /** @enum {string} */
                    type: "set_reminder";
                    kind: components["schemas"]["ReminderKind"];
                    time: string;
                    days: number[];
                    habitName?: string;
                } | {
                    /** @enum {string} */
                    type: "change_plan";
                    change: components["schemas"]["PlanChange"];
                } | null;
            }[];
            notes?: {
                /** Format: date */
                date: string;
                text: string;
            }[];
        };
        CoachDaySummary: {
            kcal?: number;
            proteinG?: number;
            carbG?: number;
            fatG?: number;
            fibreG?: number;
            ironMg?: number;
            calciumMg?: number;
            waterMl?: number;
            foods?: {
                meal: components["schemas"]["Meal"];
                name: string;
                kcal: number;
            }[];
            workouts?: {
                title: string;
                minutes: number;
                effort: number;
                kcal: number;
            }[];
            exercises?: {
                name: string;
                sets: string;
            }[];
            sleepHours?: number;
            mood?: number;
            energy?: number;
            symptoms?: string[];
            /** Format: date */
            date: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getRecord: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                type: components["schemas"]["RecordType"];
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WireRecord"];
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Not Found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    putRecord: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                type: components["schemas"]["RecordType"];
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: date */
                    date: string | null;
                    /** Format: date-time */
                    updatedAt: string;
                    /** @description The schema of `type` in RecordDataByType, or null for a tombstone. */
                    data: {
                        [key: string]: unknown;
                    } | null;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WireRecord"];
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Conflict */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Payload Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    putRecordBatch: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    records: components["schemas"]["WireRecord"][];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        results: components["schemas"]["WriteResult"][];
                    };
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Payload Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getSyncPage: {
        parameters: {
            query?: {
                since?: number | null;
                minDate?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncPage"];
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    sendSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                };
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Payload Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    code: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Payload Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getIdentityProviders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        apple: boolean;
                        google: boolean;
                    };
                };
            };
        };
    };
    signInWithIdentity: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    provider: "apple" | "google";
                    identityToken: string;
                    /** @description The provider was given its SHA-256, in hex. */
                    nonce: string;
                    /** @description Required for Apple. */
                    authorizationCode?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Payload Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Export"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    submitReceipt: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    store: "app_store" | "google_play";
                    receipt: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Conflict */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Payload Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    receiveAppStoreNotification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    signedPayload: string;
                };
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Payload Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    receiveGooglePlayNotification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    message: {
                        data: string;
                    };
                };
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Payload Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    searchFoods: {
        parameters: {
            query: {
                query: string;
                diet?: components["schemas"]["Diet"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        foods: components["schemas"]["Food"][];
                    };
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getFoodByBarcode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                code: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Food"];
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Not Found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getFood: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Food"];
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Not Found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    scanPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    id: string;
                    /** @example Asia/Kolkata */
                    timeZone: string;
                    /** Format: binary */
                    photo: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoScan"];
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Payment Required */
            402: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Payload Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Unsupported Media Type */
            415: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    confirmPhotoItems: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PhotoConfirmation"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Not Found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Payload Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listExercises: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        exercises: components["schemas"]["Exercise"][];
                    };
                };
            };
            /** @description Not Modified */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    sendCoachMessage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CoachRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CoachResponse"];
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Payment Required */
            402: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Payload Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
}
