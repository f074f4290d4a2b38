from wagedial.catalogue.content.definitions import Topic, build_question

ROLE_TOPIC = Topic(
    id="role",
    title="Changing roles",
    questions=(
        build_question(
            "role.worth_it",
            "Did changing roles feel worth it?",
            at_once="Yes, from the start.",
            later="Yes, after a hard first stretch.",
            no="Not really.",
            never="I have not changed roles.",
        ),
        build_question(
            "role.reason",
            "What was behind your last job change?",
            pay="Better pay.",
            growth="Room to learn and grow.",
            conditions="The people or the hours.",
            never="I have not chosen to change jobs.",
        ),
        build_question(
            "role.pay_growth",
            "What has moved your pay the most?",
            promotion="A promotion where I was.",
            new_employer="Changing employer.",
            skill="A new skill or qualification.",
            none="Nothing has moved it much.",
        ),
        build_question(
            "role.refused_promotion",
            "Have you ever turned down a promotion?",
            glad="Yes, and I am glad I did.",
            regret="Yes, and I still wonder about it.",
            accepted="No, I took what was offered.",
            never="I have not been offered one.",
        ),
        build_question(
            "role.surprise",
            "What surprised you most in a new role?",
            workload="The workload.",
            manager="How much the manager mattered.",
            settling="How long it took to settle in.",
            none="Nothing so far.",
        ),
        build_question(
            "role.negotiated",
            "Did you negotiate your last job offer?",
            improved="Yes, and it improved.",
            unchanged="Yes, but it did not move.",
            regret="No, and I wish I had.",
            no_need="No, I saw no need or no chance to.",
        ),
        build_question(
            "role.leading",
            "How do you feel about leading people?",
            enjoy="I do it and enjoy it.",
            stepped_back="I tried it and prefer hands-on work.",
            curious="I would like to try.",
            uninterested="It is not for me.",
        ),
    ),
)
